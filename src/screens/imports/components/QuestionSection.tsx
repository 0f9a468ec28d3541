import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { OptionRow } from '../../../components/common/OptionRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import type { ImportQuestion } from '../../../services/imports';
import { SelectRow } from './SelectRow';

interface QuestionSectionProps {
  question: ImportQuestion;
  onAnswer(answer: string): void;
}

export function QuestionSection({ question, onAnswer }: QuestionSectionProps): ReactNode {
  const { t } = useTranslation();
  const { key, prompt, column, example, options, answer } = question;
  return (
    <Section title={prompt}>
      <Text variant="secondary">{t('imports.mapping.questionExample', { column, example })}</Text>
      <CardList>
        {key === 'projection' ? (
          <SelectRow
            title={t('imports.mapping.zone')}
            options={options}
            value={answer ?? undefined}
            onSelect={onAnswer}
          />
        ) : (
          options.map(option => (
            <OptionRow
              key={option.value}
              role="radio"
              option={option}
              isSelected={option.value === answer}
              onPress={() => onAnswer(option.value)}
            />
          ))
        )}
      </CardList>
    </Section>
  );
}
