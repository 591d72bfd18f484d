#pragma once

#include <sys/socket.h>

#include <cstring>

namespace pingtone {

/** Ignores failure: without an option a probe is less precise, but still works. */
inline void setSocketOption(int descriptor, int level, int name, int value) {
  setsockopt(descriptor, level, name, &value, sizeof(value));
}

/** Copies the data, which Darwin aligns to 4 bytes only. */
template <typename Value>
Value readControlMessage(cmsghdr* message) {
  Value value{};
  std::memcpy(&value, CMSG_DATA(message), sizeof(value));
  return value;
}

}  // namespace pingtone
