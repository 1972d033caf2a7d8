const placeOf = (row: HTMLElement): number => Number(row.dataset.row);

function sortChildren(list: HTMLElement | null): void {
  const rows = [...(list?.querySelectorAll<HTMLElement>(':scope > [data-row]') ?? [])];
  rows.sort((left, right) => placeOf(left) - placeOf(right));
  // The others move around this one, since moving an element takes its focus away.
  const fixed = rows.find((row) => row.contains(document.activeElement)) ?? rows[rows.length >> 1];
  if (!fixed) return;
  const index = rows.indexOf(fixed);
  rows.slice(0, index).reduceRight((next, row) => {
    if (row.nextElementSibling !== next) next.before(row);
    return row;
  }, fixed);
  rows.slice(index + 1).reduce((previous, row) => {
    if (row.previousElementSibling !== previous) previous.after(row);
    return row;
  }, fixed);
}

/** Lists reuse their rows out of order, but Tab and screen readers follow the page's order. */
export function putRowsInOrder(): void {
  const rows = [...document.querySelectorAll('[data-row]')];
  new Set(rows.map((row) => row.parentElement)).forEach(sortChildren);
}
