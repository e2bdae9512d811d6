import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Choices from '../../components/Choices.js';
import Hungarian from '../../components/Hungarian.js';
import TextField from '../../components/TextField.js';
import { countryNamed, countryOptions, isCountry } from '../../learning/story/places.js';
import PickField from './PickField.js';

/** Says which listed place a name was taken for, since many have namesakes. */
function Recognised({ place }) {
  const country = place.country && countryNamed(place.country)?.english;
  return (
    <AppText variant="small" color="mutedText">
      In Hungarian: <Hungarian>{place.name}</Hungarian>
      {country && ` (${country})`}
    </AppText>
  );
}

function Endings({ site: { place, choices }, where, onChoose }) {
  const question = `How do Hungarians say “in ${place.name}”?`;
  return (
    <>
      <AppText variant="small">
        {question} Its spelling does not tell. Until you choose, your sentences do without the
        ending.
      </AppText>
      <Choices
        label={question}
        options={[
          ...choices.map((choice) => ({ value: choice, label: choice })),
          { value: '', label: 'I do not know' },
        ]}
        value={choices.includes(where) ? where : ''}
        onChange={onChoose}
      />
    </>
  );
}

/** A town by any of its names, its country, or both. `site` is what they have been read as. */
export default function PlaceField({ name, value = {}, site, onChange, ...text }) {
  return (
    <View style={styles.field}>
      <TextField
        {...text}
        aria-label={name}
        placeholder="Town or village"
        autoCapitalize="words"
        value={String(value.name ?? '')}
        onChangeText={(typed) => onChange({ ...value, name: typed })}
      />
      <PickField
        label="Country, as it is today"
        name={`${name}, country`}
        options={countryOptions()}
        values={[value.country]}
        onChange={([country]) => onChange({ ...value, country })}
      />
      {site?.place.isListed && !isCountry(site.place) && <Recognised place={site.place} />}
      {site?.choices.length > 0 && (
        <Endings
          site={site}
          where={value.where}
          onChoose={(where) => onChange({ ...value, where })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
