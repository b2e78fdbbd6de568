import { useState } from 'react';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Overlay';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { useContentWidth } from '@/libs/hooks/shop/useContentWidth';
import { useCommonText } from '@/libs/i18n/common';

/** A review's or a return's photos. A tap shows one whole. */
export function Photos({ urls }: { urls: string[] }) {
  const t = useCommonText();
  const width = useContentWidth();
  const [shown, setShown] = useState<number>();
  if (urls.length === 0) return null;
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Touchable key={url} label={t.photo(index + 1)} onPress={() => setShown(index)}>
          <Picture url={url} width={72} />
        </Touchable>
      ))}
      {shown !== undefined && (
        <Sheet open title={`${shown + 1} / ${urls.length}`} onClose={() => setShown(undefined)}>
          <Picture url={urls[shown]} width={width} fit="contain" label={t.photo(shown + 1)} />
        </Sheet>
      )}
    </Row>
  );
}
