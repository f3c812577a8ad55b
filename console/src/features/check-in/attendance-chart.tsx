import { dateAt } from '@campus/core/campus-time';
import type { Attendance } from '@campus/core/features/check-in/desk-contract';
import { Box, useTheme } from '@mui/material';
import { BarChart } from '@mui/x-charts/BarChart';
import type { ReactNode } from 'react';
import { useCampus } from '../../data/use-campus';

/** `games` are newest first. The table beside the chart holds the same figures for screen readers. */
export function AttendanceChart({ games, height }: { games: Attendance[]; height: number }): ReactNode {
  const { zone, format } = useCampus();
  const { palette } = useTheme();
  const bars = games.toReversed();

  function formatGame(index: number, { location }: { location: string }): string {
    const game = bars[index];
    if (!game) return '';
    const date = format.date(dateAt(zone, Date.parse(game.startsAt)), 'monthDay');
    return location === 'tick' ? date : `${game.title}, ${date}`;
  }

  return (
    <Box role="img" aria-label="Bar chart of check-ins by game">
      <BarChart
        height={height}
        xAxis={[
          {
            scaleType: 'band',
            categoryGapRatio: 0.4,
            data: bars.map((_game, index) => index),
            valueFormatter: formatGame,
            disableTicks: true,
          },
        ]}
        yAxis={[{ tickMinStep: 1, disableLine: true, disableTicks: true, width: 56 }]}
        series={[
          { label: 'Check-ins', data: bars.map(({ checkIns }) => checkIns), color: palette.info.main },
        ]}
        grid={{ horizontal: true }}
        margin={{ left: 0, right: 0, bottom: 0 }}
        borderRadius={4}
        hideLegend
        skipAnimation
        disableKeyboardNavigation
      />
    </Box>
  );
}
