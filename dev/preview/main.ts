const hasRoomForPanel = matchMedia('(min-width: 800px)').matches;

if (hasRoomForPanel) void import('./panel/mountPanel').then(({ mountPanel }) => mountPanel());
else void import('./phone/mountPhone').then(({ mountPhone }) => mountPhone());
