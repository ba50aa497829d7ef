import { Loading } from '../components/States';

export const Splash = () => (
	<div className="pt-[30dvh]">
		<Loading />
	</div>
);
