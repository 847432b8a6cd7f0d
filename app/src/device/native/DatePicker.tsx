import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import type { IsoDate } from '@kulis/domain';

import type { DatePickerProps } from '../deviceServices';

// The native pickers use the phone's time zone, whereas a date without a time parses as UTC.
function parseLocalDate(date: IsoDate): Date {
  return new Date(`${date}T00:00:00`);
}

function formatLocalDate(date: Date): IsoDate {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

function InlineCalendar(props: DatePickerProps): ReactElement {
  const currentDate = parseLocalDate(props.value);

  function selectDate(date: Date): void {
    props.onChange(formatLocalDate(date));
    // The month and year wheels also change the value, before the user has picked a day.
    if (date.getDate() !== currentDate.getDate()) {
      props.onClose();
    }
  }

  return (
    <DateTimePicker
      style={styles.calendar}
      mode="date"
      display="inline"
      value={currentDate}
      minimumDate={
        props.minimumDate ? parseLocalDate(props.minimumDate) : undefined
      }
      locale={props.language}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => selectDate(date)}
    />
  );
}

// The library's component resets the open dialog's selection whenever a callback prop changes.
function CalendarDialog(props: DatePickerProps): null {
  const closeDialog = useEffectEvent(() => props.onClose());
  const selectDate = useEffectEvent((date: Date) => {
    props.onChange(formatLocalDate(date));
    props.onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(props.value),
      minimumDate: props.minimumDate
        ? parseLocalDate(props.minimumDate)
        : undefined,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <InlineCalendar {...props} />
  ) : (
    <CalendarDialog {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
