import { changeAvatar, selectMe, useAppDispatch, useAppSelector, useCall } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, toast } from '../../../componentUI';
import { pickPhoto } from '../../../platform/media-picker';
import { useLibraryAccess } from '../useLibraryAccess';
import { styles } from './styles';

/** Shows the member's own avatar, and saves a new one as soon as it is picked. */
export function AvatarPicker() {
	const { t } = useTranslation('media');
	const dispatch = useAppDispatch();
	const call = useCall();
	const mayUseLibrary = useLibraryAccess();
	const me = useAppSelector(selectMe);
	const [busy, setBusy] = useState<'changing' | 'removing'>();

	async function change() {
		const picked = (await mayUseLibrary()) && (await pickPhoto({ square: true }));
		if (!picked) return;
		setBusy('changing');
		await dispatch(changeAvatar(picked.file, picked.file.mime)).finally(picked.file.release);
	}

	async function remove() {
		setBusy('removing');
		await call('profile.setAvatar', { mediaId: null });
	}

	const run = (task: () => Promise<void>) =>
		void task()
			.catch(toast.failure)
			.finally(() => setBusy(undefined));

	return (
		<View style={styles.picker}>
			<Avatar name={me?.displayName ?? ''} avatarUrl={me?.avatarUrl} size={96} />
			<View style={styles.actions}>
				<Button
					kind="plain"
					label={t(me?.avatarUrl ? 'avatar.change' : 'avatar.add')}
					busy={busy === 'changing'}
					onPress={() => run(change)}
				/>
				{!!me?.avatarUrl && <Button kind="plain" label={t('avatar.remove')} busy={busy === 'removing'} onPress={() => run(remove)} />}
			</View>
		</View>
	);
}
