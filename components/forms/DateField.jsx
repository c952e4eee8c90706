import DateTimePicker from '@react-native-community/datetimepicker';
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

  function pick(event, date) {
    // Android's picker is a dialog that has just closed; the iPhone's wheels stay in the form.
    if (Platform.OS === 'android') setOpen(false);
    onChange(moment(date).format(stored));
  }

  return (
    <View>
      <PickerField
        label={label}
        shown={picked.format(shown)}
        icon={icon}
        problem={problem}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          value={picked.toDate()}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
