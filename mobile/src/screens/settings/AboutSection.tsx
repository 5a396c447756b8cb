import { useState } from 'react';
import { Linking, View } from 'react-native';
import { SafetyNotice } from '../../components/account/SafetyNotice';
import { Icon, ListRow, Section, Sheet } from '../../components/ui';
import { useAdapters } from '../../platform/adapters';

const DATA_CREDITS = [
  {
    title: 'Maps and roads',
    credit: '© OpenStreetMap contributors, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Towns',
    credit: 'GeoNames, under the Creative Commons Attribution 4.0 licence',
    url: 'https://www.geonames.org/about.html',
  },
];

export function AboutSection() {
  const { crashReporter } = useAdapters();
  const [openSheet, setOpenSheet] = useState<'safety' | 'credits' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title="About">
      <View>
        <ListRow icon="shield-checkmark-outline" title="Safety notice" onPress={() => setOpenSheet('safety')} />
        <ListRow icon="map-outline" title="Data credits" onPress={() => setOpenSheet('credits')} />
      </View>
      <Sheet isVisible={openSheet === 'safety'} title="Safety notice" onClose={closeSheet}>
        <SafetyNotice />
      </Sheet>
      <Sheet isVisible={openSheet === 'credits'} title="Data credits" onClose={closeSheet}>
        {DATA_CREDITS.map(({ title, credit, url }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={credit}
            trailing={<Icon name="open-outline" size={18} color="secondaryText" />}
            onPress={() => Linking.openURL(url).catch(crashReporter.recordError)}
          />
        ))}
      </Sheet>
    </Section>
  );
}
