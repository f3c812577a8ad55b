import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  headings: string[];
  rows: ReactNode[][];
  maxHeight?: string;
}

/** A table in a focusable scroll container, so that overflow is reachable by keyboard. */
export function PlainTable({ label, headings, rows, maxHeight }: Props): ReactNode {
  return (
    <TableContainer
      tabIndex={0}
      role="group"
      aria-label={label}
      sx={{ maxHeight, '&&': { outlineOffset: -2 } }}
    >
      <Table size="small" stickyHeader>
        <TableHead>
          <TableRow>
            {headings.map((heading) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((cells, rowIndex) => (
            <TableRow key={rowIndex}>
              {cells.map((cell, columnIndex) => (
                <TableCell key={columnIndex}>{cell}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
