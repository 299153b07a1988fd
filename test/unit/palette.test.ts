import { DARK, IN_CALL, LIGHT, TONES } from '../../src/theme/palette';

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...['text', ...TONES].flatMap((ink) => ['page', 'surface', 'inset'].map((ground) => [ink, ground])),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...['accentFill', 'successFill', 'dangerFill'].map((fill) => ['onFill', fill]),
];

test.each(Object.entries({ LIGHT, DARK, IN_CALL }))(
  'every text colour of %s meets WCAG AA on its grounds',
  (_, palette) => {
    const weak = PAIRS.filter((pair) => {
      const [darker, lighter] = pair.map((role) => luminance(palette[role]) + 0.05).sort();
      return lighter / darker < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
