import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Collapsible,
  Divider,
  Icon,
  Row,
  ScalingPressable,
  SectionHeader,
  Stack,
  Text,
  TextButton,
} from '../../components/design-system';
import type { ShopResponse } from '../../store/api';
import { formatInteger } from '../../utils/money';

const INITIAL_TOPICS = ['cost', 'sizes', 'payment'] as const;
const ALL_TOPICS = [
  ...INITIAL_TOPICS,
  'changes',
  'returns',
  'serviceArea',
  'rewards',
  'invoices',
] as const;

type Topic = (typeof ALL_TOPICS)[number];

export function FaqList({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [expandedTopic, setExpandedTopic] = useState<Topic | null>(null);
  const shopValues = {
    city: shop.city_name,
    coins: formatInteger(shop.referral_coins),
    gems: formatInteger(shop.referral_gems),
  };

  return (
    <Stack paddingBottom={isShowingAll ? 'sm' : 'none'}>
      <SectionHeader title={t('help.faq.title')} />
      {(isShowingAll ? ALL_TOPICS : INITIAL_TOPICS).map(topic => (
        <FaqItem
          key={topic}
          question={t(`help.faq.topics.${topic}.question`)}
          answer={t(`help.faq.topics.${topic}.answer`, shopValues)}
          isExpanded={topic === expandedTopic}
          onToggle={() =>
            setExpandedTopic(topic === expandedTopic ? null : topic)
          }
        />
      ))}
      {!isShowingAll && (
        <Row>
          <TextButton
            label={t('help.faq.showAll')}
            onPress={() => setIsShowingAll(true)}
          />
        </Row>
      )}
    </Stack>
  );
}

interface FaqItemProps {
  question: string;
  answer: string;
  isExpanded: boolean;
  onToggle: () => void;
}

function FaqItem({ question, answer, isExpanded, onToggle }: FaqItemProps) {
  return (
    <>
      <ScalingPressable aria-expanded={isExpanded} onPress={onToggle}>
        <Row gap="md" justify="space-between" paddingVertical="md">
          <Text>{question}</Text>
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="textSecondary"
          />
        </Row>
      </ScalingPressable>
      <Collapsible isExpanded={isExpanded}>
        <Stack paddingBottom="md">
          <Text variant="small" color="textSecondary">
            {answer}
          </Text>
        </Stack>
      </Collapsible>
      <Divider />
    </>
  );
}
