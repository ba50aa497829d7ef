import type { AdminTone, Standing } from '@bim/state';
import { Tag } from '../../../componentUI';
import type { Tone } from '../../../theme';

const COLOURS: Record<AdminTone, Tone> = { good: 'successText', waiting: 'accentText', bad: 'dangerText', neutral: 'muted' };

export const StandingTag = ({ label, tone }: Standing) => <Tag label={label} tone={COLOURS[tone]} />;
