@import 'tailwindcss';
@import 'react-toastify/ReactToastify.css' layer(components);

/* theme.ts sets these variables from the palette in use. */
@theme inline {
	--color-page: var(--page);
	--color-card: var(--card);
	--color-tint: var(--tableHeader);
	--color-line: var(--border);
	--color-field-line: var(--fieldBorder);
	--color-ink: var(--text);
	--color-secondary: var(--secondary);
	--color-accent: var(--accent);
	--color-accent-hover: var(--accentHover);
	--color-on-accent: var(--onAccent);
	--color-accent-ink: var(--accentText);
	--color-active: var(--activeFill);
	--color-danger: var(--danger);
	--color-danger-ink: var(--dangerText);
	--color-success-ink: var(--successText);
	--color-warning-ink: var(--warningText);
}

@layer base {
	* {
		@apply border-line motion-reduce:transition-none!;
	}

	html {
		@apply scroll-py-20;
	}

	body {
		@apply bg-page text-sm text-ink antialiased;
	}

	:focus-visible {
		@apply outline-2 outline-offset-2 outline-accent-ink;
	}

	button:enabled,
	select,
	summary,
	[type='checkbox'] {
		@apply cursor-pointer;
	}
}

@utility control {
	@apply min-h-10 w-full min-w-0 rounded-md border border-field-line bg-card px-3 py-2 text-ink outline-offset-0 placeholder:text-secondary aria-invalid:border-danger-ink pointer-coarse:min-h-11;
}

@utility link {
	@apply font-medium text-accent-ink hover:underline;
}

:root {
	--toastify-color-light: var(--tableHeader);
	--toastify-text-color-light: var(--text);
	--toastify-color-success: var(--successText);
	--toastify-color-error: var(--dangerText);
	--toastify-font-family: inherit;
}

.Toastify__close-button {
	color: var(--text);
}

/* Where anchors are not supported, a popover opens in the middle of the window. */
@utility under-anchor {
	@supports (position-area: bottom) {
		inset: auto;
		margin: 4px 0;
		position-area: bottom span-left;
		position-try-fallbacks: flip-block;
	}
}
