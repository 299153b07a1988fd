/** A speech bubble that is hailing, in a 100-point square. The wordmark and the icon script both draw it. */
export const LOGO = {
  bubble:
    'M50 16c20 0 35 13.5 35 31S70 78 50 78c-3.4 0-6.7-.4-9.8-1.2L22 85l4.2-15.2C19.3 64.2 15 56.1 15 47c0-17.5 15-31 35-31z',
  waves: 'M35 47h.01M46 38a13 13 0 0 1 0 18M57 31a24 24 0 0 1 0 32',
};
