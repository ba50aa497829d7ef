import { ADMIN_SECTIONS, useChecklist } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, Icon, MenuGroup, MenuRow } from '../../../componentUI';
import { useAdminNavigation } from '../routes';

function Checklist() {
	const { t } = useTranslation('admin');
	const navigation = useAdminNavigation();
	const checklist = useChecklist();
	const [isOpen, setOpen] = useState(false);
	if (!checklist) return null;

	return (
		<MenuGroup>
			<MenuRow
				leading={<Icon name="rocket-launch-outline" size={22} tone="accentText" />}
				title={t('checklist.title')}
				description={checklist.summary}
				trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
				onPress={() => setOpen(!isOpen)}
			/>
			{isOpen &&
				checklist.steps.map(({ id, section, label, isDone }) => (
					<MenuRow
						key={id}
						leading={<Icon name={isDone ? 'check-circle' : 'circle-outline'} size={22} tone={isDone ? 'successText' : 'muted'} />}
						title={label}
						value={isDone ? t('checklist.isDone') : undefined}
						onPress={() => navigation.navigate(section)}
					/>
				))}
		</MenuGroup>
	);
}

export function HomeScreen() {
	const { t } = useTranslation('admin');
	const navigation = useAdminNavigation();
	return (
		<FormScreen tab title={t('title')}>
			<Checklist />
			<MenuGroup footer={t('filesInConsole')}>
				{ADMIN_SECTIONS.map(({ id, icon }) => (
					<MenuRow
						key={id}
						icon={icon}
						title={t(`sections.${id}.title`)}
						description={t(`sections.${id}.summary`)}
						chevron
						onPress={() => navigation.navigate(id)}
					/>
				))}
			</MenuGroup>
		</FormScreen>
	);
}
