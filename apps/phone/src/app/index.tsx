import { AppFrame } from './components/AppFrame';
import { session } from './configs/session';
import { SessionContext } from './contexts/session';
import { RootBranch } from './navigation/RootBranch';

void session.start();

export function App() {
	return (
		<SessionContext value={session}>
			<AppFrame>
				<RootBranch />
			</AppFrame>
		</SessionContext>
	);
}
