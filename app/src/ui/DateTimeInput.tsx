import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from './Button';
import { Column } from './Column';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { formatLocalDate, toDeviceDateTime } from './format';
import { Icon } from './Icon';
import { useInputStyles } from './inputStyles';
import { messages } from './messages';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const MODES = {
  date: {
    icon: Calendar,
    placeholder: messages.chooseDate,
    formatValue: (date: string) => formatLocalDate(date),
    parseValue: (date: string) => new Date(`${date}T12:00:00`),
  },
  time: {
    icon: Clock,
    placeholder: messages.chooseTime,
    formatValue: (time: string) => time,
    // A fixed date, because a daylight-saving change can remove an hour from today.
    parseValue: (time: string) => new Date(`2025-01-15T${time}:00`),
  },
};

/** Opens the system picker: a dialog on Android, and an inline picker in a Sheet on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minDate,
  maxDate,
  isInvalid,
}: DateTimeInputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { icon, placeholder, formatValue, parseValue } = MODES[mode];
  const valueText = value ? formatValue(value) : placeholder;
  const pickerProps = {
    mode,
    minimumDate: minDate ? new Date(`${minDate}T00:00:00`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59`) : undefined,
  };

  function commitValue(selected: Date): void {
    setDraft(null);
    onChange(toDeviceDateTime(selected)[mode]);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialValue = value ? parseValue(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialValue,
        onValueChange: (_event, selected) => commitValue(selected),
      });
    } else {
      setDraft(initialValue);
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[styles.box, isInvalid && styles.invalid]}
      >
        <Row>
          <Column grow>
            <Text color={value ? 'text' : 'muted'}>{valueText}</Text>
          </Column>
          <Icon icon={icon} color="muted" />
        </Row>
      </Touchable>
      {draft && (
        <Sheet
          visible
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={messages.done} onPress={() => commitValue(draft)} />}
        >
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              value={draft}
              onValueChange={(_event, selected) => setDraft(selected)}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={colors.action}
              themeVariant={scheme}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
