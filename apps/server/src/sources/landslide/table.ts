import { linesOf, type PdfPage, type TextRun } from '../pdf/document';

export interface Row {
  /** The text of each column. */
  cells: string[];
  firstOnPage: boolean;
}

/** The distinct positions among lines that are drawn twice or in pieces. */
function distinct(positions: number[]): number[] {
  return positions
    .toSorted((a, b) => a - b)
    .filter((at, index, all) => at - (all[index - 1] ?? -Infinity) > 4);
}

/** The rows of a page's ruled tables. The first column's rules decide where a row ends. */
function rowsOf({ runs, rules }: PdfPage): Row[] {
  const rows = new Map<number, { runs: TextRun[]; edges: number[] }>();
  for (const run of runs.toSorted((a, b) => a.y - b.y)) {
    const y = run.y - 3;
    const edges = distinct(
      rules.filter((rule) => rule.vertical && rule.from <= y && y <= rule.to).map(({ at }) => at),
    );
    const column = edges.findLastIndex((edge) => edge <= run.x + 2);
    const [left = 0, right = 0] = edges;
    if (edges.length < 3 || column < 0 || column === edges.length - 1) continue;
    const above = rules.filter(
      (rule) => !rule.vertical && rule.at < y && rule.from < left + 4 && rule.to > right - 4,
    );
    const top = Math.max(0, ...above.map(({ at }) => at));
    const row = rows.get(top) ?? { runs: [], edges: [] };
    rows.set(top, { runs: [...row.runs, run], edges: distinct([...row.edges, ...edges]) });
  }
  // A heading can span columns, so the edges are those of the whole row.
  return [...rows.values()].map((row, index) => ({
    cells: row.edges.slice(1).map((right, column) => {
      const inside = row.runs.filter(({ x }) => x + 2 >= (row.edges[column] ?? 0) && x + 2 < right);
      return linesOf(inside).join(' ').trim();
    }),
    firstOnPage: index === 0,
  }));
}

export interface DistrictRow {
  district: string;
  /** By level, 1 to 3. */
  cells: Map<number, string>;
}

/** The warning table, with rows that a page break cut joined again. Null without its header. */
export function readTable(pages: PdfPage[]): DistrictRow[] | null {
  const table: DistrictRow[] = [];
  let levels: number[] | undefined;
  for (const { cells, firstOnPage } of pages.flatMap(rowsOf)) {
    const [first = '', ...rest] = cells;
    const headed = rest.map((cell) => Number(/Level ?-?0?([123])/i.exec(cell)?.[1]));
    const isHeader = headed.filter(Boolean).length > 1;
    if (isHeader) levels = headed;
    if (isHeader || rest.length !== levels?.length) continue;

    const district = first
      .replace(/[^A-Za-z -]/g, '')
      .replace(/district/i, '')
      .trim();
    const last = table.at(-1);
    const unfinished = [...(last?.cells.values() ?? [])].some(
      (cell) => cell.trim() && !/areas?\b/i.test(cell),
    );
    const joins =
      last &&
      (!district || (firstOnPage && (!last.district || (unfinished && /^Eliya$/i.test(district)))));
    // A row whose district is printed on the next page starts without one.
    const row =
      joins && (firstOnPage || unfinished)
        ? last
        : { district: '', cells: new Map<number, string>() };
    if (row !== last) table.push(row);
    row.district = `${row.district} ${district}`.trim();
    rest.forEach((cell, index) => {
      const level = levels?.[index] ?? 0;
      // Older notices have a last column of advice.
      if (level) row.cells.set(level, `${row.cells.get(level) ?? ''} ${cell}`);
    });
  }
  return levels ? table : null;
}
