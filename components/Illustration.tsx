import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

export type IllustrationName =
  'camera' | 'search' | 'conversation' | 'document' | 'chart' | 'problem';

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const colors = useColors();
  const violet = colors['illustration-violet'];
  const orange = colors['illustration-orange'];
  const yellow = colors['illustration-yellow'];
  const pink = colors['illustration-pink'];
  const green = colors['illustration-green'];
  const white = colors['text-on-fill'];
  const line = { fill: 'none', strokeLinecap: 'round', strokeWidth: 4, stroke: white } as const;

  const drawings: Record<IllustrationName, ReactNode> = {
    camera: (
      <>
        <Path d="M72 53l16-9a2 2 0 0 1 3 2v26a2 2 0 0 1-3 2l-16-9z" fill={yellow} />
        <Rect x={25} y={37} width={52} height={44} rx={12} fill={violet} />
        <Circle cx={51} cy={54} r={7} fill={white} />
        <Path d="M38 74a13 10 0 0 1 26 0z" fill={white} />
        <Circle cx={74} cy={39} r={7} fill={pink} />
      </>
    ),
    search: (
      <>
        <Path d="M68 68l16 16" {...line} stroke={yellow} strokeWidth={11} />
        <Circle cx={52} cy={52} r={20} fill={white} stroke={violet} strokeWidth={9} />
        <Path d="M45 52h14" {...line} stroke={pink} />
      </>
    ),
    conversation: (
      <>
        <Path
          d="M60 52h22a9 9 0 0 1 9 9v29l-10-7H60a9 9 0 0 1-9-9V61a9 9 0 0 1 9-9z"
          fill={yellow}
        />
        <Path
          d="M36 30h28a11 11 0 0 1 11 11v15a11 11 0 0 1-11 11H37l-12 9V41a11 11 0 0 1 11-11z"
          fill={violet}
        />
        <Path d="M45 40v17l14-8.5z" fill={white} />
      </>
    ),
    document: (
      <>
        <Rect x={34} y={26} width={46} height={62} rx={9} fill={violet} />
        <Circle cx={48} cy={42} r={6} fill={yellow} />
        <Path d="M61 42h9M44 58h26M44 68h16" {...line} />
        <Circle cx={79} cy={80} r={12} fill={green} />
        <Path d="M74 80h10M79 75v10" {...line} strokeWidth={3} />
      </>
    ),
    chart: (
      <>
        <Rect x={29} y={62} width={16} height={24} rx={5} fill={pink} />
        <Rect x={50} y={48} width={16} height={38} rx={5} fill={yellow} />
        <Rect x={71} y={30} width={16} height={56} rx={5} fill={violet} />
      </>
    ),
    problem: (
      <>
        <Path d="M40 80a16 16 0 0 1-2-32 21 21 0 0 1 40-1 16.5 16.5 0 0 1-2 33z" fill={orange} />
        <Path d="M58 48v12M58 69v.5" {...line} strokeWidth={6} />
      </>
    ),
  };

  return (
    <View aria-hidden>
      <Svg width={116} height={116} viewBox="0 0 116 116">
        <Circle cx={58} cy={58} r={58} fill={name === 'problem' ? orange : violet} opacity={0.12} />
        {drawings[name]}
      </Svg>
    </View>
  );
}
