import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { TONE_COLORS, type Tone } from '../../../constants/colors';
import { RADIUS, TOUCH_TARGET } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { Answer, AnswerStatus } from './answers';

const CHOICES: { status: AnswerStatus; tone: Tone; icon?: IconName }[] = [
  { status: 'pass', tone: 'success', icon: 'check' },
  { status: 'defect', tone: 'error', icon: 'close' },
  { status: 'not_applicable', tone: 'info' },
];

interface AnswerButtonsProps {
  answer: Answer;
  onSelect(status: AnswerStatus): void;
}

export function AnswerButtons({ answer, onSelect }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={answer.item} style={styles.group}>
      {CHOICES.map(({ status, tone, icon }) => {
        const isSelected = answer.status === status;
        const { foreground, background } = TONE_COLORS[tone];
        const contentColor = isSelected ? foreground : 'onSurface';
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(status)}
            style={[
              styles.button,
              icon && styles.wideButton,
              { borderColor: colors[isSelected ? foreground : 'outline'] },
              isSelected && [styles.selected, { backgroundColor: colors[background] }],
            ]}
          >
            {icon && <Icon name={icon} size={20} color={contentColor} />}
            <Text variant="bodyStrong" color={contentColor}>
              {t(`inspections.answers.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: TOUCH_TARGET.field,
    minHeight: TOUCH_TARGET.field,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  wideButton: { flexGrow: 2 },
  selected: { borderWidth: 2, paddingHorizontal: 5 },
});
