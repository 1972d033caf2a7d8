/**
 * A double tap would post twice and show only the second answer, which for a new account is
 * "already has an account" in place of its recovery code. The pages also work without this.
 */
export const SCRIPT = `
let sentAt = -Infinity;
addEventListener('pageshow', () => (sentAt = -Infinity));
addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < 5000) event.preventDefault();
  else sentAt = event.timeStamp;
});
`;
