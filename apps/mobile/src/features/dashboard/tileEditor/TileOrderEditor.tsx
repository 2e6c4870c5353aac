import { CHANNEL_KEYS, CHANNELS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { DisabledContext } from '../../../ui/DisabledContext';
import { ListRow } from '../../../ui/ListRow';
import { RowGroup } from '../../../ui/RowGroup';
import { Section } from '../../../ui/Section';
import { MAX_TILE_COUNT } from '../../preferences/preferenceSchema';
import { TileEditorRow } from './TileEditorRow';

interface TileOrderEditorProps {
  tileOrder: ChannelKey[];
  onChange: (tileOrder: ChannelKey[]) => void;
}

export function TileOrderEditor({ tileOrder, onChange }: TileOrderEditorProps): ReactNode {
  const isDisabled = use(DisabledContext);
  const isFull = tileOrder.length >= MAX_TILE_COUNT;

  function getOrderWithout(channelKey: ChannelKey): ChannelKey[] {
    return tileOrder.filter((key) => key !== channelKey);
  }

  function moveTile(channelKey: ChannelKey, targetIndex: number): void {
    const otherKeys = getOrderWithout(channelKey);
    onChange([...otherKeys.slice(0, targetIndex), channelKey, ...otherKeys.slice(targetIndex)]);
  }

  return (
    <>
      <Section title="On the dashboard">
        <Card style={styles.sortableCard}>
          <Sortable.Grid
            data={tileOrder}
            customHandle
            sortEnabled={!isDisabled}
            dragActivationDelay={0}
            activeItemScale={1.02}
            overDrag="vertical"
            onDragEnd={({ data }) => onChange(data)}
            renderItem={({ item, index }) => (
              <TileEditorRow
                channelKey={item}
                index={index}
                canRemove={tileOrder.length > 1}
                onRemove={() => onChange(getOrderWithout(item))}
                onMove={(targetIndex) => moveTile(item, targetIndex)}
              />
            )}
          />
        </Card>
      </Section>
      <Section title="More channels">
        {isFull && (
          <AppText color="textSecondary">
            The dashboard holds {MAX_TILE_COUNT} tiles. Remove one to add another.
          </AppText>
        )}
        <RowGroup>
          {CHANNEL_KEYS.filter((key) => !tileOrder.includes(key)).map((key) => (
            <ListRow
              key={key}
              icon={CirclePlus}
              label={CHANNELS[key].label}
              aria-label={`Add ${CHANNELS[key].label}`}
              disabled={isFull}
              onPress={() => onChange([...tileOrder, key])}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ sortableCard: { padding: 0 } });
