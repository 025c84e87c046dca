import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {useServices} from '@/services/ServicesProvider';

import Logo from './Logo';
import Text from './Text';

const EXPLANATION_DELAY_MS = 5000;

/** Shown until the encrypted storage opens, which needs an unlocked keychain. */
export default function LaunchView() {
  const {splashScreen} = useServices();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsDelayed(true);
      splashScreen.hide();
    }, EXPLANATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [splashScreen]);

  return (
    <View className="flex-1 items-center justify-center gap-6 bg-navy px-10">
      <Logo size={96} />
      {isDelayed && (
        <Text className="text-center text-white">
          Porchlight can't open your saved data yet. Lock and unlock your phone
          to continue. Nothing has been lost.
        </Text>
      )}
    </View>
  );
}
