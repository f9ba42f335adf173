import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { IllustrationColors } from '@/theme/illustrationColors';

/** The foreground of each illustration, in a 200 × 160 view box. */
export const illustrationSubjects = {
  timeline: ({ paper, line, blue, navy, amber, green }) => (
    <G>
      <Path d="M56 44v76" stroke={paper} strokeWidth={4} />
      {[blue, amber, green].map((fill, index) => (
        <G key={fill} transform={`translate(0 ${index * 36})`}>
          <Circle cx={56} cy={46} r={10} fill={fill} stroke={paper} strokeWidth={3} />
          <Rect x={74} y={32} width={76} height={28} rx={9} fill={paper} />
          <Path d="M85 42h32" stroke={navy} strokeWidth={4} />
          <Path d="M85 51h50" stroke={line} strokeWidth={4} />
        </G>
      ))}
    </G>
  ),
  decisions: ({ paper, blue, navy, amber }) => (
    <G>
      <Path d="M100 32v104" stroke={navy} strokeWidth={8} />
      <Path d="M76 44h58l13 12-13 12H76Z" fill={blue} stroke={blue} strokeWidth={6} />
      <Path d="M124 82H66L53 94l13 12h58Z" fill={amber} stroke={amber} strokeWidth={6} />
      <Path d="M88 56h38M74 94h38" stroke={paper} strokeWidth={5} />
    </G>
  ),
  budget: ({ paper, blue, navy, amber, amberSoft, green }) => (
    <G>
      <Rect x={62} y={42} width={58} height={36} rx={5} fill={green} transform="rotate(-14 90 60)" />
      <Circle cx={122} cy={58} r={15} fill={amberSoft} stroke={amber} strokeWidth={5} />
      <Rect x={52} y={62} width={94} height={64} rx={14} fill={blue} />
      <Rect x={116} y={82} width={36} height={24} rx={10} fill={navy} />
      <Circle cx={129} cy={94} r={4} fill={paper} />
    </G>
  ),
  map: ({ paper, line, blue, amber }) => (
    <G>
      <Path d="M48 66l34-10 36 10 34-10v62l-34 10-36-10-34 10Z" fill={paper} stroke={paper} strokeWidth={5} />
      <Path d="M82 54l36 10v66l-36-10Z" fill={line} opacity={0.6} />
      <Path d="M62 110c14-24 28 12 54-14" fill="none" stroke={amber} strokeWidth={4} strokeDasharray="1 8" />
      <Path d="M116 92c-13-16-20-25-20-36a20 20 0 0 1 40 0c0 11-7 20-20 36Z" fill={blue} />
      <Circle cx={116} cy={56} r={7} fill={paper} />
    </G>
  ),
  album: ({ paper, blue, blueSoft, navy, amber, amberSoft }) => (
    <G>
      <G transform="rotate(-13 78 84)">
        <Rect x={44} y={44} width={66} height={78} rx={8} fill={paper} />
        <Rect x={50} y={50} width={54} height={54} rx={4} fill={amberSoft} />
        <Path d="M50 104V90l16-18 38 32Z" fill={amber} />
      </G>
      <G transform="rotate(9 118 88)">
        <Rect x={84} y={48} width={68} height={80} rx={8} fill={paper} />
        <Rect x={90} y={54} width={56} height={56} rx={4} fill={blueSoft} />
        <Circle cx={131} cy={70} r={7} fill={amberSoft} />
        <Path d="M108 110l22-24 16 14v10Z" fill={blue} />
        <Path d="M90 110V96l15-17 28 31Z" fill={navy} />
      </G>
    </G>
  ),
  checklist: ({ paper, line, blue, green }) => (
    <G>
      <Rect x={62} y={36} width={76} height={96} rx={12} fill={paper} />
      <Rect x={83} y={29} width={34} height={15} rx={7} fill={blue} />
      <Circle cx={80} cy={64} r={8} fill={green} />
      <Circle cx={80} cy={87} r={8} fill={green} />
      <Path d="M76.5 64l2.5 3 4.5-5.5M76.5 87l2.5 3 4.5-5.5" fill="none" stroke={paper} strokeWidth={2.2} />
      <Circle cx={80} cy={110} r={7} fill="none" stroke={line} strokeWidth={3} />
      <Path d="M97 64h28M97 87h20M97 110h26" stroke={line} strokeWidth={5} />
    </G>
  ),
  notes: ({ paper, line, navy, amber, amberSoft }) => (
    <G>
      <Rect x={58} y={38} width={74} height={90} rx={10} fill={paper} />
      <Path d="M72 58h28" stroke={navy} strokeWidth={5} />
      <Path d="M72 75h46M72 90h40M72 105h24" stroke={line} strokeWidth={5} />
      <G transform="rotate(36 130 90)">
        <Rect x={123} y={54} width={14} height={54} rx={3} fill={amber} />
        <Path d="M123 106h14l-7 16Z" fill={amberSoft} />
      </G>
    </G>
  ),
  links: ({ paper, blue, amber }) => (
    <G transform="rotate(-35 100 84)" fill="none">
      <Rect x={48} y={67} width={56} height={34} rx={17} stroke={blue} strokeWidth={10} />
      <Rect x={96} y={67} width={56} height={34} rx={17} stroke={amber} strokeWidth={10} />
      <Path d="M82 84h36" stroke={paper} strokeWidth={10} />
    </G>
  ),
  phrases: ({ paper, blue, amber }) => (
    <G>
      <Path
        d="M58 38h42a14 14 0 0 1 14 14v22a14 14 0 0 1-14 14H72l-14 12V88a14 14 0 0 1-14-14V52a14 14 0 0 1 14-14Z"
        fill={blue}
      />
      <Path d="M66 74l10-24 10 24M70 67h12" fill="none" stroke={paper} strokeWidth={4} />
      <Path
        d="M108 70h36a14 14 0 0 1 14 14v22a14 14 0 0 1-14 14v12l-14-12h-22a14 14 0 0 1-14-14V84a14 14 0 0 1 14-14Z"
        fill={paper}
      />
      <Path
        d="M126 81v5M113 87h26M133 88c-2 10-9 17-18 20M119 88c2 10 9 17 18 20"
        fill="none"
        stroke={amber}
        strokeWidth={3.5}
      />
    </G>
  ),
  members: ({ paper, blue, amber, green }) => (
    <G stroke={paper} strokeWidth={3}>
      <Circle cx={64} cy={74} r={12} fill={amber} />
      <Path d="M42 118v-6a22 22 0 0 1 44 0v6Z" fill={amber} />
      <Circle cx={136} cy={74} r={12} fill={green} />
      <Path d="M114 118v-6a22 22 0 0 1 44 0v6Z" fill={green} />
      <Circle cx={100} cy={64} r={17} fill={blue} />
      <Path d="M70 126v-10a30 30 0 0 1 60 0v10Z" fill={blue} />
    </G>
  ),
  notifications: ({ paper, blue, navy, amber }) => (
    <G transform="rotate(10 100 84)">
      <Circle cx={100} cy={118} r={11} fill={amber} />
      <Circle cx={100} cy={40} r={7} fill={navy} />
      <Path
        d="M64 112c8-10 9-18 9-38a27 27 0 0 1 54 0c0 20 1 28 9 38Z"
        fill={blue}
        stroke={blue}
        strokeWidth={7}
      />
      <Path d="M84 74c0-8 4-13 10-16" fill="none" stroke={paper} strokeWidth={4} />
    </G>
  ),
  search: ({ paper, line, blue, navy }) => (
    <G>
      <Path d="M116 98l24 26" stroke={navy} strokeWidth={13} />
      <Circle cx={92} cy={73} r={31} fill={paper} stroke={blue} strokeWidth={9} />
      <Path d="M75 72a17 17 0 0 1 15-16" fill="none" stroke={line} strokeWidth={5} />
    </G>
  ),
  ai: ({ paper, blue, amber }) => (
    <G stroke={paper} strokeWidth={3}>
      <Path d="M90 36c5 28 14 38 40 44-26 6-35 16-40 44-5-28-14-38-40-44 26-6 35-16 40-44Z" fill={blue} />
      <Path d="M134 90c2 13 7 18 19 20-12 2-17 7-19 20-2-13-7-18-19-20 12-2 17-7 19-20Z" fill={amber} />
    </G>
  ),
  done: ({ paper, green }) => (
    <G stroke={paper}>
      <Circle cx={100} cy={82} r={38} fill={green} strokeWidth={6} />
      <Path d="M83 83l12 12 23-25" fill="none" strokeWidth={8} />
    </G>
  ),
  offline: ({ paper, line, blue }) => (
    <G>
      <Path d="M68 114a23 23 0 0 1-2-46 33 33 0 0 1 63-4 25 25 0 0 1 4 50Z" fill={paper} />
      <Path
        d="M79 82a30 30 0 0 1 40 0M88 92a17 17 0 0 1 22 0M99 102v.1"
        fill="none"
        stroke={line}
        strokeWidth={6}
      />
      <Path d="M82 66l36 38" stroke={blue} strokeWidth={6} />
    </G>
  ),
  error: ({ paper, navy, amber }) => (
    <G>
      <Path d="M95 40h10l25 82H70Z" fill={amber} stroke={amber} strokeWidth={6} />
      <Path d="M85.2 62h29.6l4.3 14H80.9ZM76.6 90h46.8l4.3 14H72.3Z" fill={paper} />
      <Path d="M60 126h80" stroke={navy} strokeWidth={10} />
    </G>
  ),
} satisfies Record<string, (colors: IllustrationColors) => ReactElement>;
