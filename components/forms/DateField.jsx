import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { PickerField } from './PickerField';

const MODES = {
  date: { stored: 'YYYY-MM-DD', shown: 'ddd, MMM D, YYYY', icon: 'calendar-outline' },
  time: { stored: 'HH:mm', shown: 'h:mm A', icon: 'time-outline' },
};

/** A day or a time of day, as text with no zone. */
export function DateField({ label, mode = 'date', value, onChange, problem }) {
  const [open, setOpen] = useState(false);
  const { stored, shown, icon } = MODES[mode];
  const picked = moment(value, stored);
  const picker = {
    mode,
    value: picked.toDate(),
    onValueChange: (event, date) => onChange(moment(date).format(stored)),
  };
  // As a component, Android's dialog would drop the user's choice each time the form rendered.
  const press = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(!open);

  return (
    <View>
      <PickerField
        label={label}
        shown={picked.format(shown)}
        icon={icon}
        problem={problem}
        onPress={press}
      />
      {open && <DateTimePicker {...picker} display="spinner" />}
    </View>
  );
}
