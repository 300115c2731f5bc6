import { useState } from 'react';
import { View } from 'react-native';
import type { HtmlViewProps } from '../../mobile/src/platform/services.ts';

/** An iframe ignores the viewport meta element, so this scales it as a phone's web view does. */
export function HtmlView({ html, label }: HtmlViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const width = Number(/name="viewport" content="width=(\d+)"/.exec(html)?.[1] ?? size.width);
  const scale = size.width / width;
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          style={{
            position: 'absolute',
            border: 0,
            width,
            height: size.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}
