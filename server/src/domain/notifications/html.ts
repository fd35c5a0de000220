/** The colors of the app's theme. */
const COLORS = {
  background: '#0A0F1A',
  surface: '#131922',
  border: '#262B34',
  text: '#FFFFFF',
  textMuted: '#9DA8B6',
  primary: '#00C97C',
  error: '#FB7185',
};

const BUTTON_STYLE = `display:inline-block;margin-top:12px;padding:14px 28px;border:0;border-radius:14px;background:${COLORS.primary};color:${COLORS.background};font:inherit;font-weight:700;text-decoration:none;cursor:pointer`;
const INPUT_STYLE = `display:block;box-sizing:border-box;width:100%;margin-top:6px;padding:13px 14px;border:1px solid ${COLORS.textMuted};border-radius:12px;background:${COLORS.background};color:${COLORS.text};font:inherit`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

interface Link {
  label: string;
  url: string;
}

export type FormField = { name: string; label: string } & (
  | { type: 'email' | 'password' | 'text'; autocomplete: string; value?: string }
  | { type: 'checkbox'; isChecked?: boolean }
);

interface Form {
  action: string;
  fields: FormField[];
  submitLabel: string;
  isDestructive?: boolean;
  error?: string;
}

export interface HtmlDocument {
  heading: string;
  paragraphs: string[];
  /** Without `url`, the button posts to the page's own URL. */
  button?: { label: string; url?: string };
  form?: Form;
  footer?: { text: string; link: Link };
}

function renderButton({ label, url }: NonNullable<HtmlDocument['button']>): string {
  return url
    ? `<a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(label)}</a>`
    : `<form method="post" style="margin:0"><button style="${BUTTON_STYLE}">${escapeHtml(label)}</button></form>`;
}

function renderField(field: FormField): string {
  const label = escapeHtml(field.label);
  const attributes = `type="${field.type}" name="${field.name}"`;
  return field.type === 'checkbox'
    ? `<label style="display:flex;gap:12px;margin:16px 0 8px;color:${COLORS.textMuted}"><input ${attributes}${field.isChecked ? ' checked' : ''} style="flex:none;width:24px;height:24px;margin:0;accent-color:${COLORS.primary}">${label}</label>`
    : `<label style="display:block;margin:16px 0 8px">${label}<input ${attributes} autocomplete="${field.autocomplete}" value="${escapeHtml(field.value ?? '')}" required style="${INPUT_STYLE}"></label>`;
}

function renderForm({ action, fields, submitLabel, isDestructive, error }: Form): string {
  return `<form method="post" action="${escapeHtml(action)}" style="margin:0">
${error ? `<p role="alert" style="margin:0;font-weight:600;color:${COLORS.error}">${escapeHtml(error)}</p>` : ''}
${fields.map(renderField).join('\n')}
<button style="${BUTTON_STYLE};width:100%;background:${isDestructive ? COLORS.error : COLORS.primary}">${escapeHtml(submitLabel)}</button>
</form>`;
}

function renderFooter({ text, link }: NonNullable<HtmlDocument['footer']>): string {
  return `<p style="margin:20px 4px 0;font-size:13px;color:${COLORS.textMuted}">${escapeHtml(text)}
<a href="${escapeHtml(link.url)}" style="color:${COLORS.text}">${escapeHtml(link.label)}</a></p>`;
}

/** The layout of emails and of the server's web pages. Styles are inline, as mail clients require. */
export function renderHtml({ heading, paragraphs, button, form, footer }: HtmlDocument): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<div style="padding:40px 20px;background:${COLORS.background};color:${COLORS.text};font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<div role="main" style="max-width:440px;margin:0 auto;overflow-wrap:anywhere">
<p style="margin:0 4px 20px;font:28px Georgia,serif;color:${COLORS.primary}">Sorrel</p>
<div style="padding:24px;border:1px solid ${COLORS.border};border-radius:20px;background:${COLORS.surface}">
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.25">${escapeHtml(heading)}</h1>
${paragraphs.map((text) => `<p style="margin:0 0 12px;color:${COLORS.textMuted}">${escapeHtml(text)}</p>`).join('\n')}
${button ? renderButton(button) : ''}${form ? renderForm(form) : ''}
</div>
${footer ? renderFooter(footer) : ''}
</div>
</div>
</body>
</html>`;
}
