import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import {useState} from 'react';
import {View} from 'react-native';

import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import Sheet from '@/modals/Sheet';

import {type AvatarAction, useAvatarChange} from '../hooks/useAvatarChange';

export default function AvatarEditor() {
  const user = useCurrentUser();
  const change = useAvatarChange();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAction(action: AvatarAction) {
    setIsSheetOpen(false);
    change.mutate(action);
  }

  return (
    <>
      <View className="items-center gap-1">
        <Avatar name={user.displayName} userId={user.id} size={96} />
        <Button
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          variant="plain"
          isCompact
          isLoading={change.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ErrorBanner error={change.error} />
      {isSheetOpen && (
        <Sheet title="Your photo" onClose={() => setIsSheetOpen(false)}>
          <Button
            label="Choose from library"
            variant="secondary"
            icon={ImageIcon}
            onPress={() => selectAction('library')}
          />
          <Button
            label="Take a photo"
            variant="secondary"
            icon={CameraIcon}
            onPress={() => selectAction('camera')}
          />
          {user.avatarUrl !== null && (
            <Button
              label="Remove photo"
              variant="destructive"
              onPress={() => selectAction('remove')}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
