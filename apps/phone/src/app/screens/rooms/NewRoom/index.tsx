import { useCall } from '@bim/state';
import { memoize, xor } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MemberDirectory } from '../../../components/MemberDirectory';
import { Button, Screen, showFormFailure, useDiscardGuard } from '../../../componentUI';
import { useShowConversation } from '../../../navigation/useShowConversation';
import { RoomFields, useRoomForm } from '../RoomFields';
import { styles } from './styles';

export function NewRoomScreen() {
	const { t } = useTranslation('rooms');
	const call = useCall();
	const showConversation = useShowConversation();
	const form = useRoomForm();
	const [memberIds, setMemberIds] = useState<string[]>([]);
	const allowLeaving = useDiscardGuard(form.formState.isDirty || memberIds.length > 0);
	// On a small phone, the fields and the keyboard together would leave no room for the results of a search.
	const [isSearching, setIsSearching] = useState(false);
	const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
	// The same request keeps its id, so trying again after a lost answer makes no second room.
	const [idOfRequest] = useState(() => memoize<(request: string) => string>(() => randomUUID()));

	const create = form.handleSubmit(async (details) => {
		try {
			const room = { ...details, memberIds };
			const { id } = await call('room.create', { ...room, id: idOfRequest(JSON.stringify(room)) });
			allowLeaving();
			showConversation(id);
		} catch (error) {
			showFormFailure(form, error);
		}
	});

	return (
		<Screen
			aboveKeyboard
			title={t('new.title')}
			actions={<Button kind="plain" label={t('new.create')} busy={form.formState.isSubmitting} onPress={() => void create()} />}
		>
			<View onFocus={() => setIsSearching(false)} style={[styles.fields, isSearching && hasKeyboard && styles.folded]}>
				<RoomFields form={form} />
			</View>
			<View onFocus={() => setIsSearching(true)} style={styles.directory}>
				<MemberDirectory selectedIds={memberIds} onPick={({ id }) => setMemberIds((chosen) => xor(chosen, [id]))} />
			</View>
		</Screen>
	);
}
