import { createElement } from 'react';
import { mount, webHost } from '../../app/src/device/web/mount';
import { createDevDevice, DevApp } from './dev-app';

mount(createElement(DevApp, { ...webHost, device: createDevDevice(webHost.device) }));
