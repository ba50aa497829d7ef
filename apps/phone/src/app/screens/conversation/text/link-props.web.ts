/** A real anchor, so that the browser shows where it leads and offers its own menu. */
export const linkProps = (href: string) => ({ href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } });
