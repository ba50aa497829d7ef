import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Avatar } from './Marks';

export function PersonLink({ person, children }: { person: { id: string; displayName: string; email: string }; children?: ReactNode }) {
	return (
		<div className="flex items-center gap-3">
			<span className="max-sm:hidden">
				<Avatar name={person.displayName} />
			</span>
			<div className="wrap-anywhere">
				<Link to={`/members/${person.id}`} className="font-medium hover:underline">
					{person.displayName}
				</Link>
				<div className="text-secondary">{person.email}</div>
				{children}
			</div>
		</div>
	);
}
