import type { AdminSection } from '@bim/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon } from './Icon';

interface PageProps {
	section: AdminSection;
	/** Makes this a page below the section, with a way back to it. */
	title?: string;
	summary?: ReactNode;
	actions?: ReactNode;
	children: ReactNode;
}

export function Page({ section, title, summary, actions, children }: PageProps) {
	const { t } = useTranslation('admin');
	const sectionTitle = t(`sections.${section}.title`);
	return (
		<div className="mx-auto flex max-w-6xl flex-col gap-6">
			<title>{t('console.pageTitle', { page: title ?? sectionTitle })}</title>
			<div className="flex flex-wrap items-end justify-between gap-x-6 gap-y-4">
				<div className="min-w-0">
					{title && (
						<Link to={`/${section}`} className="link mb-1 -ml-1.5 inline-flex min-h-7 items-center">
							<Icon name="chevron-left" size={20} />
							{sectionTitle}
						</Link>
					)}
					<h1 className="text-2xl font-semibold wrap-anywhere">{title ?? sectionTitle}</h1>
					<div className="mt-1 flex flex-wrap items-center gap-2 wrap-anywhere text-secondary">
						{summary ?? t(`sections.${section}.summary`)}
					</div>
				</div>
				{actions && <div className="flex flex-wrap gap-2">{actions}</div>}
			</div>
			{children}
		</div>
	);
}
