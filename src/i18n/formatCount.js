/**
 * Joins a count to the Arabic noun form that agrees with it.
 * `forms.zero`, `.one` and `.two` are whole phrases; `.few` (3-10), `.many`
 * (11-99) and `.other` (100-102, ...) follow the digits.
 */
export function formatCount(count, forms) {
  if (count <= 2) {
    return [forms.zero, forms.one, forms.two][count];
  }
  const lastTwoDigits = count % 100;
  if (lastTwoDigits >= 11) {
    return `${count} ${forms.many}`;
  }
  return `${count} ${lastTwoDigits >= 3 ? forms.few : forms.other}`;
}
