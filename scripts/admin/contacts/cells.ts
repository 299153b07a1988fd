// A spreadsheet runs a cell that starts with one of these. Apostrophes are counted in, so that a name that really
// starts with '= comes back as it was.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const defuse = (text: string) => (FORMULA.test(text) ? `'${text}` : text);
export const restore = (cell: string) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

/** How Google Contacts puts several values in one cell. */
export const SEPARATOR = ' ::: ';
export const valuesIn = (cell: string) =>
  cell
    .split(/:::|[;\n]|,\s|,(?=\+)/)
    .map((value) => value.trim())
    .filter(Boolean);
