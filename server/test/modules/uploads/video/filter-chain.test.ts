import { expect, it } from 'vitest';
import { buildFilterChain } from '../../../../src/modules/uploads/video/filter-chain.ts';
import { PRIMARY_RENDITION } from '../../../../src/modules/uploads/video/renditions.ts';
import { createVideoInfo } from './video-info.ts';

function getFilterChain(values) {
  return buildFilterChain(createVideoInfo(values), PRIMARY_RENDITION);
}

it.each([
  [2160, 3840, '1080:1920'],
  [1386, 3026, '878:1920'],
  [2000, 2000, '1080:1080'],
  [361, 641, '360:640'],
  [270, 480, '270:480'],
])('scales %ix%i to %s', (width, height, expectedSize) => {
  expect(getFilterChain({ width, height })).toContain(`scale=${expectedSize}:`);
});

it('tone-maps HDR video after scaling it', () => {
  expect(getFilterChain({ color_transfer: 'smpte2084' })).toMatch(/^scale=.*,tonemap=/);
});

it('does not tone-map SDR video', () => {
  expect(getFilterChain({ color_transfer: 'bt709' })).not.toContain('tonemap');
});

it('reads untagged HD video as BT.709', () => {
  expect(getFilterChain({ color_space: undefined })).toContain('in_color_matrix=bt709');
});

it('deinterlaces before scaling', () => {
  expect(getFilterChain({ field_order: 'tt' })).toMatch(/^bwdif=.*,scale=/);
});

it('leaves 60 fps unchanged', () => {
  expect(getFilterChain({ frameRate: 60 })).not.toContain('fps=');
});
