import { useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { color, radius } from '@/constants/theme';
import { usePhoto } from '@/hooks/usePhotos';
import { useSheet } from '@/hooks/useSheet';
import { AskFirst } from '../AskFirst';
import { Button } from '../Button';
import { Line } from '../Flow';
import { Icon } from '../Icon';
import { Sheet } from '../sheets/Sheet';
import { Tap } from '../Tap';

function Picture({ id, size, label, style }) {
  const { uri, missing } = usePhoto(id, size);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          aria-label={label}
          source={{ uri }}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={styles.image}
        />
      ) : (
        <Icon
          name={missing ? 'cloud-offline-outline' : 'image-outline'}
          size={28}
          color={color.outline}
        />
      )}
    </View>
  );
}

function PhotoSheet({ id, title, onRemove, onClose }) {
  const { height } = useWindowDimensions();
  const [zoomed, setZoomed] = useState(false);
  function remove() {
    onClose();
    onRemove(id);
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          grows
          kind="outline"
          icon="search"
          title={zoomed ? 'Fit to screen' : 'Zoom in'}
          onPress={() => setZoomed(!zoomed)}
        />
      }
    >
      <ScrollView horizontal tabIndex={0} contentContainerStyle={!zoomed && styles.fitted}>
        <Picture
          id={id}
          size="full"
          label={title}
          style={zoomed ? styles.zoomed : [styles.fitted, { height: height * 0.6 }]}
        />
      </ScrollView>
      {onRemove && (
        <AskFirst
          title="Remove photo"
          question="Remove this photo?"
          warning="It will no longer be attached."
          onConfirm={remove}
        />
      )}
    </Sheet>
  );
}

/** Thumbnails that open at full size. */
export function Photos({ ids, onRemove }) {
  const [sheet, open] = useSheet();
  if (ids.length === 0) return null;
  return (
    <Line wraps>
      {ids.map((id, index) => {
        const title = `Photo ${index + 1} of ${ids.length}`;
        return (
          <Tap
            key={id}
            label={title}
            onPress={() => open(<PhotoSheet id={id} title={title} onRemove={onRemove} />)}
          >
            <Picture id={id} size="thumbnail" style={styles.thumbnail} />
          </Tap>
        );
      })}
      {sheet}
    </Line>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: color.row,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
  fitted: { width: '100%' },
  zoomed: { width: 1400, height: 1050 },
  thumbnail: { width: 100, height: 100 },
});
