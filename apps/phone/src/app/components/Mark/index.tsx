import { mark } from '@bim/look';
import Svg, { Path } from 'react-native-svg';

export function Mark({ size, color }: { size: number; color: string }) {
	return (
		<Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
			<Path d={mark.path} fill={color} fillRule="evenodd" />
		</Svg>
	);
}
