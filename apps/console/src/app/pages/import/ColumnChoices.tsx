import type { ColumnMapping } from '@bim/domain';
import { MEMBER_COLUMNS } from '@bim/domain';
import type { ImportDraft } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Labelled, Select } from '../../components/Controls';

interface ColumnChoicesProps {
	reading: NonNullable<ImportDraft['reading']>;
	onChange: (mapping: ColumnMapping) => void;
}

export function ColumnChoices({ reading: { columns, mapping }, onChange }: ColumnChoicesProps) {
	const { t } = useTranslation('admin');
	const options = [
		{ value: '', label: t('import.notInFile') },
		...columns.map(({ header, example }, place) => ({
			value: String(place),
			label: example ? t('import.columnExample', { header, example }) : header
		}))
	];
	return (
		<div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4">
			{MEMBER_COLUMNS.map((column) => (
				<Labelled key={column} label={t(`import.column.${column}`)}>
					{(described) => (
						<Select
							{...described}
							options={options}
							value={mapping[column] ?? ''}
							onChange={({ target }) => onChange({ ...mapping, [column]: target.value ? Number(target.value) : undefined })}
						/>
					)}
				</Labelled>
			))}
		</div>
	);
}
