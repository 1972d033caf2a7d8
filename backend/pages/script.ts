/**
 * A double tap would post twice and show only the second answer, which for Continue or a new
 * password is that the page has expired. The pages also work without this.
 */
export const SCRIPT = `
let sentAt = -Infinity;
addEventListener('pageshow', () => (sentAt = -Infinity));
addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < 5000) event.preventDefault();
  else sentAt = event.timeStamp;
});
`;
