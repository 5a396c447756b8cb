import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui';

export function SimulateButton({ routeId }: { routeId: string }) {
  const navigation = useNavigation();
  return <Button label="Simulate" variant="secondary" onPress={() => navigation.navigate('Simulation', { routeId })} />;
}
