export function getFirstName(displayName: string): string {
  return displayName.split(/\s/)[0] ?? displayName;
}

export const NAME_PLACEHOLDER = '{name}';

/** Matches `NAME_PLACEHOLDER` and the variants that users type, such as `{First name}`, `{{name}}` and `[name]`. */
const PLACEHOLDER_PATTERN = /[{[]+\s*(?:first[\s_-]?)?name\s*[}\]]+/gi;

export function fillFirstName(template: string, displayName: string): string {
  return template.replace(PLACEHOLDER_PATTERN, () => getFirstName(displayName));
}

/** The first text in braces that `fillFirstName` would leave in `template`, such as `{nmae}`. */
export function findUnknownPlaceholder(template: string): string | undefined {
  return /\{[^{}\n]{1,20}\}/.exec(template.replace(PLACEHOLDER_PATTERN, ''))?.[0];
}
