// Replaces React Native's header of this name, which needs folly. No module here uses it.
#pragma once
