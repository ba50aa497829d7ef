import { mark, palettes } from '@bim/look';

const variables = (palette: Record<string, string>) =>
	Object.entries(palette)
		.map(([name, colour]) => `--${name}: ${colour};`)
		.join(' ');

const STYLE = `
	:root { color-scheme: light dark; ${variables(palettes.light)} }
	@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
	* { box-sizing: border-box; }
	body { margin: 0; padding: 16px; min-height: 100vh; display: grid; place-items: center; }
	body { background: var(--backdrop); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
	main { width: 100%; max-width: 400px; padding: 32px 24px; border-radius: 16px; background: var(--surface); text-align: center; }
	h1 { margin: 8px 0 4px; font-size: 24px; color: var(--strong); }
	p { margin: 0 0 24px; color: var(--muted); overflow-wrap: anywhere; }
	label, small { display: block; margin: 6px 0; text-align: left; font-size: 14px; }
	label { font-weight: 600; }
	[role='alert'] { color: var(--dangerText); }
	#password, .button { display: block; width: 100%; padding: 12px; border: 1px solid var(--border); border-radius: 8px; font: inherit; }
	input { background: var(--backdrop); color: var(--strong); }
	.button { margin-top: 20px; border: 0; background: var(--accent); color: var(--onAccent); font-weight: 600; text-decoration: none; cursor: pointer; }
	.button:active { opacity: 0.8; }`;

/** A whole page in the app's colours. Both arguments are HTML. */
export const framedPage = (title: string, content: string) => `<!doctype html>
<html lang="en">
	<meta charset="utf-8" />
	<meta name="viewport" content="width=device-width, initial-scale=1" />
	<link rel="icon" href="data:," />
	<title>${title}</title>
	<style>${STYLE}</style>
	<main>
		<svg width="56" viewBox="0 0 ${mark.size} ${mark.size}" aria-hidden="true"><path d="${mark.path}" fill="var(--accent)" fill-rule="evenodd" /></svg>
		<h1>${title}</h1>
		${content}
	</main>
</html>`;
