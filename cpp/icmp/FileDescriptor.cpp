#include "icmp/FileDescriptor.h"

#include <fcntl.h>
#include <unistd.h>

#include <array>

namespace pingtone {

FileDescriptor::~FileDescriptor() {
  if (isValid()) {
    close(descriptor_);
  }
}

void FileDescriptor::setNonBlocking() const {
  fcntl(descriptor_, F_SETFL, fcntl(descriptor_, F_GETFL) | O_NONBLOCK);
}

void FileDescriptor::setCloseOnExec() const {
  fcntl(descriptor_, F_SETFD, FD_CLOEXEC);
}

std::optional<Pipe> createPipe() {
  std::array<int, 2> descriptors{};
  if (pipe(descriptors.data()) != 0) {
    return std::nullopt;
  }
  Pipe result{FileDescriptor(descriptors[0]), FileDescriptor(descriptors[1])};
  result.readEnd.setCloseOnExec();
  result.writeEnd.setCloseOnExec();
  result.readEnd.setNonBlocking();
  return result;
}

}  // namespace pingtone
