import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { messages } from './messages';
import { TextField, type TextFieldProps } from './TextField';
import { layout, spacing } from './tokens';

interface SearchFieldProps extends Omit<
  TextFieldProps,
  'hideLabel' | 'hint' | 'error' | 'maxCharacters' | 'style'
> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <View>
      <TextField
        hideLabel
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, props.value !== '' && styles.clearableInput]}
        {...props}
      />
      <View style={[styles.adornment, styles.searchIcon]}>
        <Icon icon={Search} color="muted" />
      </View>
      {props.value !== '' && (
        <View style={[styles.adornment, styles.clearButton]}>
          <IconButton
            icon={X}
            size={18}
            color="muted"
            label={messages.clearSearch}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: layout.touchTarget },
  clearableInput: { paddingRight: layout.touchTarget },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  searchIcon: { left: spacing.md, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
