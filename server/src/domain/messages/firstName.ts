/** Matches `{name}` and the variants that users type, such as `{First name}`, `{{name}}` and `[name]`. */
const PLACEHOLDER_PATTERN = /[{[]+\s*(?:first[\s_-]?)?name\s*[}\]]+/gi;

/** Replaces each placeholder in `template` with the first word of `displayName`. */
export function fillFirstName(template: string, displayName: string): string {
  const [firstName = displayName] = displayName.split(/\s/);
  return template.replace(PLACEHOLDER_PATTERN, () => firstName);
}
