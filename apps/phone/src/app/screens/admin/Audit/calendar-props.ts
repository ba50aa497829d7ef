export interface CalendarProps {
	label: string;
	/** As `YYYY-MM-DD`. */
	date: string;
	onChange: (date: string) => void;
	onDismiss?: () => void;
}
