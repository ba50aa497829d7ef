/** The product's mark, a speech bubble with a keyhole, as one even-odd SVG path. */
export const mark = {
	size: 100,
	path: 'M32 10h36a24 24 0 0 1 24 24v20a24 24 0 0 1-24 24H45L27.5 92.2c-2 1.6-4.5.2-4.5-2.2V76.3A24 24 0 0 1 8 54V34a24 24 0 0 1 24-24zM50 26a11 11 0 0 0-5 20.8l-2.4 12.7A2 2 0 0 0 44.6 62h10.8a2 2 0 0 0 2-2.5L55 46.8A11 11 0 0 0 50 26z'
};
