import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
  toggleSwitch,
} from '../support/screen-actions.ts';
import { confirmDateTimePicker } from '../support/test-date-time-picker.tsx';

function renderReport(options: Parameters<typeof renderWell>[0] = {}) {
  return renderWell({
    path: '/report',
    measurements: [{ takenAt: '2026-01-10T10:00:00Z' }],
    ...options,
  });
}

async function openPreview() {
  await selectTab('Preview');
  return screen.findByLabelText('Report preview');
}

describe('options', () => {
  it('opens for the well picked in Tools', async () => {
    const app = await renderWell();
    await pressButton('Back');
    await selectTab('Tools');
    await pressButton('Report');
    await pressButton('Garden well');
    expect(app.getPathname()).toBe(`/wells/${app.seeded}/report`);
  });

  it('omits a section that is turned off', async () => {
    await renderReport();
    await toggleSwitch('Well passport');
    expect(await openPreview()).not.toHaveTextContent(/Well passport/);
  });

  it('offers all dates when the period is empty', async () => {
    await renderReport();
    await selectOption('3 months');
    await pressButton('Show all dates');
    expect(screen.getByText('1 in this period')).toBeOnTheScreen();
  });

  it('explains that a well has no records', async () => {
    await renderReport({ measurements: [] });
    expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
  });

  it('warns about a long report', async () => {
    await renderReport({ measurements: Array.from({ length: 2001 }, () => ({})) });
    expect(await screen.findByText('This will be a long report')).toBeOnTheScreen();
  });

  it('rejects a period that ends before it starts', async () => {
    await renderReport();
    await selectOption('3 months');
    await selectOption('Custom');
    await pressButton('To: Today');
    await confirmDateTimePicker(new Date(2026, 0, 1));
    expect(screen.getByText(/The period ends before it starts/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });
});

describe('preview', () => {
  it('embeds a photo as a data URI', async () => {
    await renderWell();
    await selectTab('Photos');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: /^Photo from/ });
    await pressButton('Report');
    expect(await openPreview()).toHaveTextContent(/src="data:image\/jpeg;base64,/);
  });

  it('recovers from a web view failure', async () => {
    await renderReport();
    await fireEvent(await openPreview(), 'error');
    await pressButton('Try again');
    expect(screen.getByLabelText('Report preview')).toBeOnTheScreen();
  });
});

describe('output', () => {
  it('shares a text file named after the well and the date', async () => {
    const { sideEffects } = await renderReport();
    await selectOption('Plain text');
    await pressButton('Share text');
    await waitFor(() =>
      expect(sideEffects.sharedFiles).toEqual([
        {
          name: 'Garden well report 2026-06-15.txt',
          mimeType: 'text/plain',
          content: expect.stringContaining('Static level | 12.50 m'),
        },
      ]),
    );
  });

  it('confirms a saved file', async () => {
    const { sideEffects } = await renderReport();
    await pressButton('Save to files');
    expect(await screen.findByText('Report saved')).toBeOnTheScreen();
    expect(sideEffects.savedFiles).toHaveLength(1);
  });

  it('does not confirm a cancelled save', async () => {
    const saveFile = jest.fn(async () => false);
    await renderReport({ services: { saveFile } });
    await pressButton('Save to files');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());
    expect(screen.queryByText('Report saved')).toBeNull();
  });

  it('shows progress while printing', async () => {
    await renderReport({
      services: { pdfPrinter: { engine: 'chromium', printHtml: () => new Promise(() => {}) } },
    });
    await pressButton('Share PDF');
    expect(screen.getByRole('button', { name: 'Making the report…' })).toBeBusy();
  });

  it('allows a retry after a print failure', async () => {
    const printHtml = jest
      .fn(async () => new Uint8Array())
      .mockRejectedValueOnce(new Error('Disk full'));
    const { sideEffects } = await renderReport({
      services: { pdfPrinter: { engine: 'chromium', printHtml } },
    });
    await pressButton('Share PDF');
    await screen.findByText('Could not make the report');
    await pressButton('Share PDF');
    await waitFor(() => expect(sideEffects.sharedFiles).toHaveLength(1));
  });
});

describe('letterhead', () => {
  it('heads the report with the logo, firm name and contact line', async () => {
    await renderReport();
    await pressButton('Letterhead');
    await fillFields({ 'Firm name': 'Hartley Wells', 'Contact line': '01632 960123' });
    await pressButton('Choose logo');
    await pressButton('Save letterhead');
    expect(await openPreview()).toHaveTextContent(/data:image\/png.*Hartley Wells.*01632 960123/);
  });

  it('removes a stored logo', async () => {
    await renderReport();
    for (const action of ['Choose logo', 'Remove logo']) {
      await pressButton('Letterhead');
      await pressButton(action);
      await pressButton('Save letterhead');
    }
    expect(await openPreview()).not.toHaveTextContent(/<img/);
  });

  it('reports an unreadable logo', async () => {
    await renderReport({
      services: { createImageDataUri: () => Promise.reject(new Error('Invalid image')) },
    });
    await pressButton('Letterhead');
    await pressButton('Choose logo');
    expect(await screen.findByText(/Could not open that image/)).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    const { controls } = await renderReport();
    await pressButton('Letterhead');
    await fillFields({ 'Firm name': 'Hartley Wells' });
    await controls.setState({ isWriteFailing: true });
    await pressButton('Save letterhead');
    await screen.findByText('Could not save');
    expect(screen.getByLabelText('Firm name')).toHaveDisplayValue('Hartley Wells');
  });
});
