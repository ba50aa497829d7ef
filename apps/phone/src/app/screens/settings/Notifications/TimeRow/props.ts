export interface TimeRowProps {
	title: string;
	/** `HH:mm` */
	time: string;
	onChange: (time: string) => void;
}
