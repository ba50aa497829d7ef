import { selectConversation, useAppSelector, useCall } from '@bim/state';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberDirectory } from '../../../components/MemberDirectory';
import { Button, Screen, Text, toast } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { useStyles } from './styles';

export function AddRoomMembersScreen({ navigation, route }: ScreenProps<'AddRoomMembers'>) {
	const { conversationId } = route.params;
	const { t } = useTranslation('rooms');
	const styles = useStyles();
	const call = useCall();
	const presentIds = useAppSelector((state) => selectConversation(state, conversationId)?.memberIds);
	const [memberIds, setMemberIds] = useState<string[]>([]);
	const [isAdding, setIsAdding] = useState(false);

	async function add() {
		setIsAdding(true);
		try {
			await call('room.addMembers', { conversationId, memberIds });
			navigation.goBack();
		} catch (error) {
			toast.failure(error);
			setIsAdding(false);
		}
	}

	return (
		<Screen aboveKeyboard title={t('add.title')}>
			<MemberDirectory selectedIds={memberIds} excludedIds={presentIds} onPick={({ id }) => setMemberIds((chosen) => xor(chosen, [id]))} />
			<View style={styles.footer}>
				<Text variant="caption" centered>
					{t('add.note')}
				</Text>
				<Button
					label={t('add.confirm', { count: memberIds.length })}
					disabled={memberIds.length === 0}
					busy={isAdding}
					onPress={() => void add()}
				/>
			</View>
		</Screen>
	);
}
