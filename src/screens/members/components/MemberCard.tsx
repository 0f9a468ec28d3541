import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DetailsText } from '../../../components/common/DetailsText';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useMembership } from '../../../hooks/useMembership';
import { callPhoneNumber, textPhoneNumber } from '../../../services/contactLinks';
import type { Member } from '../../../services/members';
import { joinDetails } from '../../../utils/text';
import { ProfilePhoto } from '../../memberDocuments/components/ProfilePhoto';
import { MemberSkills } from './MemberSkills';

export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const isOwnProfile = useMembership().member.id === member.id;
  const { phone } = member;

  return (
    <Card>
      <View style={styles.identity}>
        <ProfilePhoto member={member} />
        <View style={styles.names}>
          <Text variant="figure" maxFontSizeMultiplier={1.4}>
            {member.displayName}
          </Text>
          <DetailsText>
            {joinDetails(member.rank, t(`members.employments.${member.employment}`))}
          </DetailsText>
        </View>
      </View>
      <MemberSkills member={member} />
      {phone !== null && !isOwnProfile && (
        <Row>
          <Button
            variant="outlined"
            icon="phone-outline"
            label={t('members.profile.call')}
            onPress={() => callPhoneNumber(phone)}
          />
          <Button
            variant="outlined"
            icon="message-outline"
            label={t('members.profile.text')}
            onPress={() => textPhoneNumber(phone)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  names: { flex: 1 },
});
