import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { FileSourceSheet } from '../../../components/media/FileSourceSheet';
import { RADIUS } from '../../../constants/dimensions';
import { useChangeMemberPhoto } from '../../../hooks/memberDocuments';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useMembership } from '../../../hooks/useMembership';
import type { Member } from '../../../services/members';

/** The member's avatar. The member and administrators press it to change the photo. */
export function ProfilePhoto({ member, size = 72 }: { member: Member; size?: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { member: viewer } = useMembership();
  const changePhoto = useChangeMemberPhoto();
  const [isOpen, setIsOpen] = useState(false);
  const avatar = <Avatar name={member.displayName} photoKey={member.photoKey} size={size} />;
  const canEdit = viewer.id === member.id || (viewer.role === 'admin' && !member.anonymized);
  if (!canEdit) return avatar;

  function savePhoto(photoKey: string | null): void {
    setIsOpen(false);
    changePhoto.mutate({ id: member.id, photoKey });
  }

  return (
    <View>
      <Touchable
        aria-label={t('media.profilePhoto.change')}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        {avatar}
      </Touchable>
      <View
        style={[styles.badge, { backgroundColor: colors.onSurface, borderColor: colors.surface }]}
      >
        <Icon name="camera" size={14} color="surface" />
      </View>
      {isOpen && (
        <FileSourceSheet
          title={t('media.profilePhoto.title')}
          maxCount={1}
          footer={
            member.photoKey !== null && (
              <Button
                variant="destructive"
                label={t('media.profilePhoto.remove')}
                onPress={() => savePhoto(null)}
              />
            )
          }
          onAdd={([photoKey = null]) => savePhoto(photoKey)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.capsule },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 4,
    borderWidth: 2,
    borderRadius: RADIUS.capsule,
    pointerEvents: 'none',
  },
});
