import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import MenuCard from '../../components/MenuCard.js';
import TextField from '../../components/TextField.js';
import Title from '../../components/Title.js';
import { announce } from '../../device/screenReader';
import { useReportedWrite } from '../../state/NoticeProvider.js';
import { useCurator } from '../../state/useCurator.js';

export default function CuratorSection() {
  const navigation = useNavigation();
  const reported = useReportedWrite();
  const { isCurator, unlock, lock } = useCurator();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isChecking, setIsChecking] = useState(false);

  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  async function submit() {
    if (!code.trim()) return setError('Enter the curator code');
    setError(null);
    setIsChecking(true);
    try {
      await unlock(code.trim());
      setCode('');
      announce('Moderation unlocked');
    } catch (failure) {
      setError(failure.isUnauthorised ? 'Not authorised' : failure.message);
    }
    setIsChecking(false);
  }

  return (
    <Card>
      <Title>Curator</Title>
      {isCurator ? (
        <>
          <MenuCard
            icon="shield-checkmark"
            title="Moderation"
            subtitle="Approve or reject proposed words"
            onPress={() => navigation.navigate('Moderation')}
          />
          <Button label="Forget curator code" kind="secondary" onPress={() => reported(lock())} />
        </>
      ) : (
        <>
          <AppText variant="small">Only for those who look after the curated sections.</AppText>
          <TextField
            label="Curator code"
            secureTextEntry
            enterKeyHint="go"
            value={code}
            error={error}
            onChangeText={setCode}
            onSubmitEditing={submit}
          />
          <Button
            label={isChecking ? 'Checking…' : 'Unlock'}
            disabled={isChecking}
            onPress={submit}
          />
        </>
      )}
    </Card>
  );
}
