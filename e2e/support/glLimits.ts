const words = (text: string) => text.trim().split(/\s+/);

/** Where expo-gl's native side (its common/EXWebGLMethods*.cpp) differs from a browser's WebGL 2. */
export const GL_LIMITS = {
    /** Sync objects, compressed textures, multisampled buffers and most read-back throw or do not exist. */
    lacking: words(`
        fenceSync waitSync clientWaitSync isSync deleteSync getSyncParameter
        compressedTexImage2D compressedTexSubImage2D compressedTexImage3D compressedTexSubImage3D
        renderbufferStorageMultisample drawingBufferStorage makeXRCompatible
        getUniform getVertexAttrib getVertexAttribOffset getTexParameter getBufferSubData getIndexedParameter
        getRenderbufferParameter getFramebufferAttachmentParameter getActiveUniformBlockParameter
    `),
    /** getParameter cannot say which object is bound, except for these. */
    readableBindings: words('ARRAY_BUFFER_BINDING ELEMENT_ARRAY_BUFFER_BINDING'),
    /** It honours the first two and ignores the rest. three always sends the last two, to no harm. */
    pixelStoreNames: words(`
        UNPACK_FLIP_Y_WEBGL UNPACK_ALIGNMENT UNPACK_PREMULTIPLY_ALPHA_WEBGL UNPACK_COLORSPACE_CONVERSION_WEBGL
    `),
    /** A call that needs the driver's answer stops JavaScript until the GL thread has caught up. */
    blocking: '^(get(?!Extension|SupportedExtensions|ContextAttributes)|is(?!ContextLost)|check|readPixels)',
    /** A context has this many frames in which to link its programs and ask its questions. */
    warmUpFrames: 3,
};
